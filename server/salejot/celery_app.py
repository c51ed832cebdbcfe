"""Creates the Celery application, whose tasks run in a Flask application context."""

from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask

from salejot.tasks import delete_expired_tokens


def create_celery_app(app: Flask) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Generic only in the stubs.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app: Celery = Celery(app.name, task_cls=AppContextTask)
    celery_app.conf.update(
        task_ignore_result=True,
        beat_schedule={
            "delete-expired-tokens": {
                "task": delete_expired_tokens.name,
                "schedule": crontab(minute=0),
            }
        },
        **app.config["CELERY"],
    )
    celery_app.set_default()
    return celery_app
