{% extends "pages/layout.html" %}
{% block title %}Privacy policy{% endblock %}
{% block summary %}Your diary is yours. Forkful has no ads and no trackers, and never sells your data.{% endblock %}
{% block content %}
<section>
  <h2>Who is responsible</h2>
  <p>{{ operator_name }} runs Forkful. For anything about your data, write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
</section>
<section>
  <h2>What we store, and why</h2>
  <ul>
    <li><strong>Your account.</strong> Your email address, to sign you in. Your birth date, for age limits and the calorie guide. Your time zone, units, theme and reminder times.</li>
    <li><strong>Your meals.</strong> What you type, your photos, the estimates and your corrections, to keep your diary and to fit later estimates to you. Photos are stored without their location or camera details.</li>
    <li><strong>Your guide and weight log,</strong> if you use them: sex for the formula, height, weight, activity, goal, and each weight entry with its note.</li>
    <li><strong>Your Circle,</strong> if you use it: your handle, friends, requests, blocks, reactions and reports.</li>
    <li><strong>Your subscription.</strong> The store’s reference for the purchase, the plan and its end date. We never see your payment details.</li>
    <li><strong>A notification token</strong> for each phone on which you allow notifications, until you sign out there.</li>
    <li><strong>Your IP address,</strong> briefly, to limit how many codes can be requested. Our logs hold no meal text, photos or weights.</li>
  </ul>
  <p>Forkful also keeps a copy of your diary on your phone, so that it works offline. Everything is encrypted on its way to our server.</p>
</section>
<section>
  <h2>Who else sees it</h2>
  <ul>
    <li><strong>No other AI company.</strong> Estimates are made on our own server. Your photos and words aren’t used to train models.</li>
    <li><strong>Friends you accept</strong> see your handle and today’s meals: names, photos, foods and nutrients. They never see your weight, guide, email, birth date or past days. You can hide any meal. Someone who knows your exact handle can send you a request.</li>
    <li><strong>Apple or Google</strong> handles your payment and receives a random account number with it. They also deliver notifications, which never name a food.</li>
    <li><strong>Our email and hosting providers</strong> deliver your codes and run our server on our behalf.</li>
  </ul>
</section>
<section>
  <h2>How long we keep it</h2>
  <p>Until you delete it. When you delete your account, you are signed out everywhere and disappear from Circle at once. Your data and photos are erased from our server, normally within an hour and always within 30 days.</p>
</section>
<section>
  <h2>Your choices</h2>
  <p>You can edit or delete any meal or weight, and export your diary for free in Settings. You can delete your account in Settings or <a href="/delete-account">on the web</a>. Write to us to get a copy of your data, correct it or object to its use. You can also complain to your data protection authority.</p>
</section>
<section>
  <h2>Age</h2>
  <p>Forkful is for people aged 13 or over, and Circle is for people aged 16 or over. If you think a younger child has an account, tell us and we will delete it.</p>
</section>
{% endblock %}
