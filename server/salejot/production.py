"""The production entry point for gunicorn, Celery and the Flask CLI."""

from salejot.app import create_app
from salejot.settings import create_production_config, load_settings

app = create_app(create_production_config(load_settings()))
celery_app = app.extensions["celery"]
