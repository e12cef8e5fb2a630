"""`python -m ironsage.openapi` rewrites `openapi.json` from the routes."""

import json
from pathlib import Path

from flask import Flask

from ironsage.api.spec import spectree
from ironsage.app import register_routes
from ironsage.generator.prompt import COACH_PROMPT, OUTPUT_SCHEMA

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi() -> str:
    app = Flask("ironsage")
    register_routes(app)
    with app.app_context():
        document = spectree.spec | {
            "x-coach-prompt": COACH_PROMPT,
            "x-plan-output-schema": OUTPUT_SCHEMA,
        }
    return json.dumps(document, indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi())
