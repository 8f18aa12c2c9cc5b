{% extends "pages/layout.html" %}
{% block title %}Sign in{% endblock %}
{% block summary %}Continue in the app on your phone.{% endblock %}
{% block content %}
<section>
  <a id="app-link" class="button" href="forkful://sign-in">Open Forkful</a>
  <p>Not on your phone? Type the code from the email into the app.</p>
</section>
<script>
  const appLink = document.getElementById('app-link');
  appLink.href += '?' + location.hash.slice(1);
  location.href = appLink.href;
</script>
{% endblock %}
