{% extends "pages/layout.html" %}
{% from "pages/form_field.html" import render_field %}
{% block title %}Delete your account{% endblock %}
{% block summary %}We’ll email you a code to make sure it’s you.{% endblock %}
{% block content %}
<section>
  <form method="post" action="/delete-account">
    {{ render_field("Email address", error, {"name": "email", "type": "email", "autocomplete": "email", "value": email}) }}
    <button class="button">Send my code</button>
  </form>
</section>
<section>
  <h2>What happens</h2>
  <ul>
    <li>You are signed out everywhere and disappear from Circle at once.</li>
    <li>Your meals, photos, weights, guide and friends are erased, normally within an hour. To keep a copy, export your diary in the app’s Settings first.</li>
    <li><strong>A subscription isn’t cancelled.</strong> Cancel it in your App Store or Google Play account to stop being charged.</li>
  </ul>
  <p>Can’t reach your inbox? Write to {{ operator_name }} at <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
</section>
{% endblock %}
