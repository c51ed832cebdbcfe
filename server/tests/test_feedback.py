from io import BytesIO

import pytest
from PIL import Image

from tests.api_client import EMAIL, get_error

FIVE_MEBIBYTES = 5 * 1024 * 1024


def create_image(image_format="PNG"):
    output = BytesIO()
    Image.new("RGB", (16, 16), "green").save(output, image_format)
    return output.getvalue()


def create_upload(data, filename="screen.png"):
    return BytesIO(data), filename


def get_attachment(mailbox):
    [message] = mailbox.messages
    [attachment] = message.iter_attachments()
    return attachment


def test_feedback_goes_to_support_with_replies_to_the_user(api, token, mailbox):
    assert api.send_feedback(token).status_code == 202

    [message] = mailbox.messages
    assert (message["To"], message["Reply-To"]) == ("support@example.com", EMAIL)


@pytest.mark.parametrize(
    "text",
    ["<b>R&D</b> {{ 1 + 1 }}", "one\n.\nBcc: other@example.com", "売" * 5000],
    ids=["markup", "smtp-syntax", "long-line"],
)
def test_message_arrives_unchanged(api, token, mailbox, text):
    api.send_feedback(token, message=text)

    assert text in mailbox.get_last_body()


def test_crlf_counts_as_one_character(api, token):
    assert api.send_feedback(token, message="a\r\n" * 2499 + "aa").status_code == 202


@pytest.mark.parametrize(
    "text", [None, " \n ", "a" * 5001, "a\0b"], ids=["missing", "blank", "too-long", "nul"]
)
def test_invalid_message_is_refused(api, token, text):
    assert list(api.send_feedback(token, message=text).json["fields"]) == ["message"]


@pytest.mark.parametrize("image_format", ["PNG", "JPEG"])
def test_image_arrives_unchanged(api, token, mailbox, image_format):
    image = create_image(image_format)

    api.send_feedback(token, attachment=create_upload(image))

    assert get_attachment(mailbox).get_content() == image


def test_content_decides_the_type_and_extension(api, token, mailbox):
    api.send_feedback(token, attachment=create_upload(create_image("JPEG"), "screen.html"))

    attachment = get_attachment(mailbox)
    assert attachment.get_content_type() == "image/jpeg"
    assert attachment.get_filename() == "screen.jpeg"


@pytest.mark.parametrize(
    ("filename", "expected_filename"),
    [
        ("../../my screen.png", "my_screen.png"),
        ("写真.png", "attachment.png"),
        pytest.param("a" * 500 + ".png", "a" * 60 + ".png", id="too-long"),
    ],
)
def test_filename_is_sanitized(api, token, mailbox, filename, expected_filename):
    api.send_feedback(token, attachment=create_upload(create_image(), filename))

    assert get_attachment(mailbox).get_filename() == expected_filename


@pytest.mark.parametrize(
    "data",
    [b"", b"<svg/>", create_image("GIF"), create_image()[:-20]],
    ids=["empty", "svg", "gif", "truncated-png"],
)
def test_other_content_is_refused(api, token, data):
    response = api.send_feedback(token, attachment=create_upload(data))

    assert list(response.json["fields"]) == ["attachment"]


def test_image_at_the_size_limit_is_accepted(api, token, mailbox):
    api.send_feedback(token, attachment=create_upload(create_image().ljust(FIVE_MEBIBYTES)))

    assert len(get_attachment(mailbox).get_content()) == FIVE_MEBIBYTES


@pytest.mark.parametrize("byte_count", [FIVE_MEBIBYTES + 1, 2 * FIVE_MEBIBYTES])
def test_image_above_the_size_limit_is_refused(api, token, byte_count):
    response = api.send_feedback(token, attachment=create_upload(create_image().ljust(byte_count)))

    assert get_error(response) == (413, "payload_too_large")
