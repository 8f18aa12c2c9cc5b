{% extends "pages/layout.html" %}
{% block title %}{{ "Your account is deleted" if was_deleted else "No account found" }}{% endblock %}
{% block summary %}{{ email }}{% endblock %}
{% block content %}
<section>
  {% if was_deleted %}
  <p>You are signed out everywhere, and your data and photos are being erased. Thank you for trying Forkful.</p>
  <p>If you have a subscription, cancel it in your App Store or Google Play account.</p>
  {% else %}
  <p>No Forkful account uses this address. If you signed up with another one, <a href="/delete-account">try that address</a>.</p>
  {% endif %}
</section>
{% endblock %}
