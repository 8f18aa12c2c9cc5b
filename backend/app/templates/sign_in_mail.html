{% extends "code_mail.html" %}
{% block introduction %}Your sign-in code:{% endblock %}
{% block action %}
<a href="{{ link }}" style="display: inline-block; padding: 14px 28px; background: #00c896; color: #05261e; border-radius: 99px; font-weight: 700; text-decoration: none">Open Forkful</a>
{% endblock %}
