{% set messages = {
  "invalid_email": "Enter an email address like name@example.com.",
  "invalid_code": "Enter the 6 digits from the email.",
  "code_incorrect": "That code doesn’t match. Check the newest email and try again.",
  "code_expired": "That code no longer works. Ask for a new one.",
  "rate_limited": "You can ask for one code every 30 seconds, up to 10 an hour. Please wait and try again.",
} %}

{% macro render_field(label, error, attributes) %}
<label for="field">{{ label }}</label>
<input id="field" required{{ attributes | xmlattr }}{% if error %} aria-invalid="true" aria-describedby="error"{% endif %} />
{% if error %}
<p id="error" class="error" role="alert">{{ messages.get(error, "That didn’t work on our side. Please try again in a few minutes.") }}</p>
{% endif %}
{% endmacro %}
