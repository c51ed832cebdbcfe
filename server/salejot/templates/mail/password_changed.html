{% extends "mail/layout.html" %}

{% block content %}
<p>If that was you, there's nothing more to do.</p>
<p>If it wasn't, open Salejot and tap <strong>Forgot your password?</strong> on the sign-in screen, or reply to this e-mail for help.</p>
{% endblock %}
