{% extends "mail/layout.html" %}

{% block content %}
<p>Tap the button to choose a new password. The link works once, for one hour.</p>
<p style="margin: 24px 0;">
  <a href="{{ reset_url }}"
     style="display: block; padding: 15px; border-radius: 16px; background: #252233; color: #FFFFFF; font-weight: 600; text-align: center; text-decoration: none;">Choose a new password</a>
</p>
<p>If you didn't ask for this, ignore this e-mail. Your password stays the same.</p>
<p style="color: #63676F; font-size: 13px; line-height: 18px;">
  If the button doesn't work, copy this link into your browser:<br>{{ reset_url }}
</p>
{% endblock %}
