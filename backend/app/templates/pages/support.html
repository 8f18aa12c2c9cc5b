{% extends "pages/layout.html" %}
{% block title %}Support{% endblock %}
{% block summary %}Quick answers, and a way to reach {{ operator_name }}.{% endblock %}
{% block content %}
<section>
  <h2>Write to us</h2>
  <p>Email {{ support_email }} from the address you sign in with, and tell us which phone you use.</p>
  <a class="button" href="mailto:{{ support_email }}">Email support</a>
</section>
<section>
  <h2>My code didn’t arrive</h2>
  <p>Look in your spam folder, then ask for a new code after 30 seconds. Only the newest code works, for 10 minutes.</p>
</section>
<section>
  <h2>An estimate looks off</h2>
  <p>Open the meal and tap a food to change its name, amount or numbers. The other foods stay as they are.</p>
</section>
<section>
  <h2>I paid, but Pro isn’t on</h2>
  <p>Sign in to the Forkful account you subscribed with, open Forkful Pro from Settings and tap Restore purchases. You won’t be charged again.</p>
</section>
<section>
  <h2>How do I cancel or get a refund?</h2>
  <p>Both happen in the store you subscribed in: the <a href="https://apps.apple.com/account/subscriptions">App Store</a> or <a href="https://play.google.com/store/account/subscriptions">Google Play</a>. Your diary stays after Pro ends.</p>
</section>
<section>
  <h2>Someone in Circle is bothering me</h2>
  <p>Open the menu beside their handle to block or report them. A block hides you from each other.</p>
</section>
{% endblock %}
