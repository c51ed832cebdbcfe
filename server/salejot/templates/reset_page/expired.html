{% extends "reset_page/layout.html" %}

{% block icon %}
<svg class="status-icon warning" viewBox="0 0 24 24" aria-hidden="true">
  <circle cx="12" cy="12" r="10"/>
  <path d="M12 7v5l3.5 2"/>
</svg>
{% endblock %}

{% block heading %}This link has expired{% endblock %}

{% block content %}
<p>A reset link works once, for one hour.</p>
<p class="next-step">For a new link, open Salejot and tap <strong>Forgot your password?</strong> on the sign-in screen.</p>
{% endblock %}
