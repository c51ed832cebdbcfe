{% extends "mail/layout.html" %}

{% block content %}
<p>You now sign in to Salejot with <strong>{{ new_email }}</strong>.</p>
<p>If you didn't make this change, reply to this e-mail for help.</p>
{% endblock %}
