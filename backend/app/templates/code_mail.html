<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 32px 16px; background: #f5f7fa; color: #121212; font-family: system-ui, sans-serif">
    <div style="max-width: 420px; margin: auto; padding: 32px; background: #fff; border-radius: 20px">
      <p style="margin: 0; color: #007a5c; font-size: 20px; font-style: italic; font-weight: 800">Forkful</p>
      <p>{% block introduction %}{% endblock %}</p>
      <p style="margin: 0 0 24px; font-size: 40px; font-weight: 800; letter-spacing: 6px">{{ code }}</p>
      {% block action %}{% endblock %}
      <p style="margin: 24px 0 0; color: #57606f; font-size: 14px">
        It works once, for {{ lifetime_minutes }} minutes. If you didn't ask for it, you can ignore this email.
      </p>
    </div>
  </body>
</html>
