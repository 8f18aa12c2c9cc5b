{% extends "pages/layout.html" %}
{% block title %}Terms of use{% endblock %}
{% block summary %}The agreement between you and {{ operator_name }} when you use Forkful.{% endblock %}
{% block content %}
<section>
  <h2>Estimates, not medical advice</h2>
  <p>Numbers are estimates for general information and can be wrong. Don’t rely on Forkful to dose medicine, avoid an allergen or treat a condition. Talk to a clinician before changing how you eat.</p>
</section>
<section>
  <h2>Your account</h2>
  <p>You must be 13 or over, and 16 or over to use Circle. Anyone who can read your email can sign in as you, so keep it secure. You can <a href="/delete-account">delete your account</a> at any time.</p>
</section>
<section>
  <h2>Forkful Pro</h2>
  <ul>
    <li>Your first estimate is free. Forkful Pro gives you an estimate for every meal, up to 200 estimates a day.</li>
    <li>Your App Store or Google Play account is charged the price shown when you subscribe, each month or each year.</li>
    <li>Pro renews automatically until you cancel in your store account. On the App Store, cancel at least 24 hours before it renews. You keep Pro until the end of the period you paid for.</li>
    <li>Apple or Google handles refunds. Deleting the app or your account doesn’t cancel a subscription.</li>
    <li>A subscription belongs to one Forkful account.</li>
    <li>Without Pro you keep your diary, and can still enter meals manually, log them again and export them.</li>
  </ul>
</section>
<section>
  <h2>What you add</h2>
  <p>Your photos and words stay yours. You allow us to store them, estimate from them and show them to the friends you choose, as our <a href="/privacy">privacy policy</a> describes.</p>
</section>
<section>
  <h2>Be kind in Circle</h2>
  <p>Harassment, impersonation and unlawful, sexual or abusive content aren’t tolerated, and neither are attempts to disrupt Forkful or reach other people’s data. You can block or report anyone in Circle. We may suspend an account that breaks these terms.</p>
</section>
<section>
  <h2>Our responsibility</h2>
  <p>We provide Forkful as it is, and can’t promise that it is always available or accurate. As far as the law allows, we aren’t liable for decisions made from its estimates. Nothing here limits your rights as a consumer. If these terms change, the new version appears on this page.</p>
  <p>Questions? Write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
</section>
{% endblock %}
