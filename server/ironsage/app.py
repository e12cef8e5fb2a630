from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from ironsage import health
from ironsage.api.error_handlers import register_error_handlers
from ironsage.api.validation import StrictJsonProvider, require_json_body
from ironsage.config import Config
from ironsage.database import ENGINE_OPTIONS, db
from ironsage.entitlements import routes as entitlement_routes
from ironsage.installs.authentication import login_manager
from ironsage.logs import configure_logging
from ironsage.plans import routes as plan_routes
from ironsage.plans.slots import init_plan_slots
from ironsage.services import Services


def create_app(config: Config, services: Services) -> Flask:
    configure_logging()
    app = Flask("ironsage", static_folder=None)
    app.json = StrictJsonProvider(app)
    app.config.update(
        SQLALCHEMY_DATABASE_URI=config.database_url,
        SQLALCHEMY_ENGINE_OPTIONS=ENGINE_OPTIONS,
        # Otherwise Flask-Login prefers a `remember_token` cookie to the request loader.
        REMEMBER_COOKIE_NAME=None,
    )
    app.extensions["ironsage.config"] = config
    app.extensions["ironsage.services"] = services
    # Flask documents this assignment as the way to add middleware.
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=config.trusted_proxy_count, x_proto=0)  # type: ignore[method-assign]

    db.init_app(app)
    login_manager.init_app(app)
    init_plan_slots(app, config.plan_slots)
    app.before_request(require_json_body)
    register_error_handlers(app)
    register_routes(app)
    return app


def register_routes(app: Flask) -> None:
    app.register_blueprint(plan_routes.blueprint)
    app.register_blueprint(entitlement_routes.blueprint)
    app.register_blueprint(health.blueprint)
