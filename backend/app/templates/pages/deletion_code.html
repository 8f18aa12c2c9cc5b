{% extends "pages/layout.html" %}
{% from "pages/form_field.html" import render_field %}
{% block title %}Check your email{% endblock %}
{% block summary %}We sent a code to {{ email }}.{% endblock %}
{% block content %}
<section>
  <form method="post" action="/delete-account/confirm">
    <input type="hidden" name="email" value="{{ email }}" />
    {{ render_field("6-digit code", error, {"name": "code", "inputmode": "numeric", "autocomplete": "one-time-code"}) }}
    <button class="button destructive">Delete my account and data</button>
  </form>
  <p>This can’t be undone. No code? <a href="/delete-account">Ask for a new one</a>.</p>
</section>
{% endblock %}
