"""The prompt and output schema. `openapi.json` publishes both for the app's own-provider path."""

import json
from importlib.resources import files
from typing import Any

from ironsage.training.context import TrainingContext
from ironsage.training.draft import PlanDraft

JsonSchema = dict[str, Any]

PORTABLE_KEYWORDS = ("type", "enum", "required", "additionalProperties")
BOUND_KEYWORDS = ("minimum", "maximum", "maxLength", "minItems", "maxItems")

COACH_PROMPT = files("ironsage.generator").joinpath("coach_prompt.txt").read_text("utf-8").strip()


def build_user_message(request_text: str, context: TrainingContext) -> str:
    message = {
        "requestText": request_text,
        "context": context.model_dump(mode="json", exclude_unset=True),
    }
    return json.dumps(message, ensure_ascii=False, separators=(",", ":"))


def build_output_schema() -> JsonSchema:
    """Return `PlanDraft`'s schema in the subset that OpenAI strict mode and Anthropic accept."""
    schema = PlanDraft.model_json_schema()
    return convert_schema(schema, schema["$defs"])


def convert_schema(schema: JsonSchema, definitions: dict[str, JsonSchema]) -> JsonSchema:
    """Inline references, and move bounds, which Anthropic refuses, into the description."""
    if "$ref" in schema:
        schema = definitions[schema["$ref"].removeprefix("#/$defs/")] | schema
    result = {keyword: schema[keyword] for keyword in PORTABLE_KEYWORDS if keyword in schema}

    bounds = [f"{keyword}: {schema[keyword]}." for keyword in BOUND_KEYWORDS if keyword in schema]
    if description := " ".join([schema.get("description", ""), *bounds]).strip():
        result["description"] = description

    if "properties" in schema:
        result["properties"] = {
            name: convert_schema(child, definitions) for name, child in schema["properties"].items()
        }
    if "items" in schema:
        result["items"] = convert_schema(schema["items"], definitions)
    if "anyOf" in schema:
        result["anyOf"] = [convert_schema(child, definitions) for child in schema["anyOf"]]
    return result


OUTPUT_SCHEMA = build_output_schema()
