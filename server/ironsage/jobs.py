from collections.abc import Callable
from datetime import timedelta

from celery import Celery
from flask import Flask
from pydantic import SecretStr

from ironsage.config import EnvironmentConfig
from ironsage.entitlements.jobs import refresh_subscriptions, retry_acknowledgements
from ironsage.plans.jobs import purge_attempts

INTERVAL_BY_JOB = {
    purge_attempts: timedelta(minutes=10),
    retry_acknowledgements: timedelta(minutes=15),
    refresh_subscriptions: timedelta(hours=1),
}


class CeleryConfig(EnvironmentConfig):
    celery_broker_url: SecretStr


def create_celery(app: Flask, config: CeleryConfig) -> Celery:
    celery = Celery(app.name, broker=config.celery_broker_url.get_secret_value())
    for job, interval in INTERVAL_BY_JOB.items():
        schedule_job(celery, app, job, interval)
    return celery


def schedule_job(celery: Celery, app: Flask, job: Callable[[], None], interval: timedelta) -> None:
    @celery.task(name=job.__name__, ignore_result=True, shared=False)
    def run_job() -> None:
        with app.app_context():
            job()

    # A run that waited a whole interval is dropped, because the next one is already queued.
    seconds = interval.total_seconds()
    celery.add_periodic_task(seconds, run_job.s(), name=job.__name__, expires=seconds)
