"""The production web entry point. `gunicorn.conf.py` names it."""

from ironsage.production import create_production_app

app = create_production_app()
