<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{{ self.heading() }} · Salejot</title>
    <link rel="icon" href="{{ url_for('static', filename='app-mark.svg') }}">
    <link rel="stylesheet" href="{{ url_for('static', filename='reset-page.css') }}">
  </head>
  <body>
    <main>
      <div class="brand">
        <img src="{{ url_for('static', filename='app-mark.svg') }}" alt="" width="32" height="32">
        salejot
      </div>
      {% block icon %}{% endblock %}
      <h1>{% block heading %}{% endblock %}</h1>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
