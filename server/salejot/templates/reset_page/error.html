{% extends "reset_page/layout.html" %}

{% block icon %}
<svg class="status-icon warning" viewBox="0 0 24 24" aria-hidden="true">
  <circle cx="12" cy="12" r="10"/>
  <path d="M12 7v6m0 4v.01"/>
</svg>
{% endblock %}

{% block heading %}{{ "Too many tries" if is_rate_limited else "Something went wrong" }}{% endblock %}

{% block content %}
<p>Your password hasn't changed.</p>
<p class="next-step">Wait a few minutes, then <strong>open the link</strong> in your e-mail again.</p>
{% endblock %}
