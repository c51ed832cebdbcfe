{% extends "reset_page/layout.html" %}

{% block icon %}
<svg class="status-icon success" viewBox="0 0 24 24" aria-hidden="true">
  <path d="m4 13 5 5L20 7"/>
</svg>
{% endblock %}

{% block heading %}Password changed{% endblock %}

{% block content %}
<p>You've been signed out everywhere. The entries and receipts on your phone are still there.</p>
<p class="next-step">Open Salejot and <strong>sign in</strong> with your new password.</p>
{% endblock %}
