"""The production job entry point: `celery --app worker worker --beat`."""

from ironsage.config import load_config
from ironsage.jobs import CeleryConfig, create_celery
from ironsage.production import create_production_app

celery = create_celery(create_production_app(), load_config(CeleryConfig))
