from salejot.extensions import socketio

EMAIL = "owner@example.com"
NEW_EMAIL = "new@example.com"
OTHER_EMAIL = "other@example.com"
PASSWORD = "first password"
NEW_PASSWORD = "second password"
WRONG_PASSWORD = "wrong password"
PRO_EXPIRES_AT = "2031-03-24T09:00:00Z"


def create_auth_headers(token):
    return {"Authorization": f"Bearer {token}"}


def get_error(response):
    return response.status_code, response.json["code"]


class ApiClient:
    """Calls each route with valid defaults, so that a test names only what it varies."""

    def __init__(self, app, client_address="192.0.2.1"):
        self._app = app
        self.http = app.test_client()
        self.http.environ_base["REMOTE_ADDR"] = client_address

    def sign_up(self, email=EMAIL, password=PASSWORD):
        return self.http.post("/auth/signup", json={"email": email, "password": password})

    def log_in(self, email=EMAIL, password=PASSWORD, headers=None):
        body = {"email": email, "password": password}
        return self.http.post("/auth/login", json=body, headers=headers)

    def log_out(self, token):
        return self.http.post("/auth/logout", headers=create_auth_headers(token))

    def request_reset(self, email=EMAIL, headers=None):
        return self.http.post("/auth/reset", json={"email": email}, headers=headers)

    def open_reset_page(self, reset_token):
        return self.http.get("/auth/reset/confirm", query_string={"token": reset_token})

    def submit_reset_form(self, reset_token, password=NEW_PASSWORD):
        form = {"token": reset_token, "password": password}
        return self.http.post("/auth/reset/confirm", data=form)

    def get_account(self, token):
        return self.http.get("/account", headers=create_auth_headers(token))

    def change_password(self, token, password=PASSWORD, new_password=NEW_PASSWORD):
        body = {"currentPassword": password, "newPassword": new_password}
        return self.http.put("/account/password", json=body, headers=create_auth_headers(token))

    def change_email(self, token, email=NEW_EMAIL, password=PASSWORD):
        body = {"email": email, "password": password}
        return self.http.put("/account/email", json=body, headers=create_auth_headers(token))

    def update_plan(self, token, plan="pro", pro_expires_at=PRO_EXPIRES_AT):
        body = {"plan": plan, "proExpiresAt": pro_expires_at}
        return self.http.put("/account/plan", json=body, headers=create_auth_headers(token))

    def delete_account(self, token, password=PASSWORD):
        body = {"password": password}
        return self.http.delete("/account", json=body, headers=create_auth_headers(token))

    def send_feedback(self, token, message="The chart is useful.", attachment=None):
        form = {"message": message, "attachment": attachment}
        return self.http.post(
            "/feedback",
            data={name: value for name, value in form.items() if value is not None},
            content_type="multipart/form-data",
            headers=create_auth_headers(token),
        )

    def connect_socket(self, token):
        return socketio.test_client(self._app, auth={"token": token})
