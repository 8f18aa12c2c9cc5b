<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Sign in to Forkful</title>
  <h1>Sign in to Forkful</h1>
  <p><a id="app-link" href="forkful://sign-in">Open Forkful</a></p>
  <p>Not on your phone? Type the code from the email into the app.</p>
  <script>
    const appLink = document.getElementById('app-link');
    appLink.href += '?' + location.hash.slice(1);
    location.href = appLink.href;
  </script>
</html>
