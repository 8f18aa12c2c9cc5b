<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Forkful</title>
    <link rel="icon" href="/static/icon.svg" />
    <link rel="stylesheet" href="/static/pages.css" />
  </head>
  <body>
    <header>
      <div class="column">
        <div class="brand"><img src="/static/icon.svg" alt="" width="36" height="36" />Forkful</div>
        <h1>{{ self.title() }}</h1>
        <p>{% block summary %}{% endblock %}</p>
      </div>
    </header>
    <main class="column">
      {% block content %}{% endblock %}
      <nav>
        <a href="/privacy">Privacy</a>
        <a href="/terms">Terms</a>
        <a href="/support">Support</a>
        <a href="/delete-account">Delete account</a>
      </nav>
    </main>
  </body>
</html>
