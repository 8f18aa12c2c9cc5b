{% extends "code_mail.html" %}
{% block introduction %}Enter this code to delete your account and all its data:{% endblock %}
