{% extends "reset_page/layout.html" %}

{% block heading %}Choose a new password{% endblock %}

{% block content %}
<p>For <strong>{{ email }}</strong></p>
<form method="post" action="{{ url_for('reset_page.submit_form') }}" novalidate>
  <input type="hidden" name="token" value="{{ token }}">
  {# Tells a password manager which login to update. #}
  <input type="email" autocomplete="username" value="{{ email }}" hidden>

  <label for="password">New password</label>
  <div class="field">
    <input id="password" name="password" type="password" required autofocus
           autocomplete="new-password" autocapitalize="none" spellcheck="false"
           aria-describedby="password-hint" aria-invalid="{{ has_length_error | tojson }}">
    <button class="visibility-toggle" type="button" aria-label="Show password" aria-pressed="false" hidden>
      <svg viewBox="0 0 24 24" aria-hidden="true">
        <path d="M2 12q4-7 10-7t10 7q-4 7-10 7T2 12z"/>
        <circle cx="12" cy="12" r="3"/>
        <path class="slash" d="M4 21 20 3"/>
      </svg>
    </button>
  </div>
  {% if has_length_error %}
  <p id="password-hint" class="hint" role="alert">Use {{ min_length }} to {{ max_length }} characters.</p>
  {% else %}
  <p id="password-hint" class="hint">At least {{ min_length }} characters.</p>
  {% endif %}

  <button type="submit">Save password</button>
</form>
<script type="module" src="{{ url_for('static', filename='reset-form.js') }}"></script>
{% endblock %}
