{# Mail clients need tables and inline styles, and many block images. -#}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #F6F7F8;">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
           style="max-width: 480px; table-layout: fixed; overflow-wrap: break-word; color: #252233; font: 16px/24px Commissioner, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif;">
      <tr>
        <td style="padding: 24px; border-radius: 16px 16px 0 0; background-color: #7AF0C4; background-image: linear-gradient(45deg, #D1CCFF, #8CE6F3, #7AF0C4, #C7FB33); font-size: 24px; font-weight: 700;">
          salejot
        </td>
      </tr>
      <tr>
        <td style="padding: 24px 24px 8px; border-radius: 0 0 16px 16px; background: #FFFFFF;">
          <h1 style="margin: 0; font-size: 22px; line-height: 28px;">{{ subject }}</h1>
          {% block content %}{% endblock %}
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 24px; color: #63676F; font-size: 13px; line-height: 18px; text-align: center;">
          Sent to {{ email }} about your Salejot account.
        </td>
      </tr>
    </table>
  </body>
</html>
