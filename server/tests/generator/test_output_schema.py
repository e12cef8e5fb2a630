from ironsage.generator.prompt import OUTPUT_SCHEMA
from tests.support.builders import build_draft_exercise

EXERCISE_SCHEMA = OUTPUT_SCHEMA["properties"]["days"]["items"]["properties"]["exercises"]["items"]


def walk_schema(schema):
    yield schema
    children = [*schema.get("properties", {}).values(), *schema.get("anyOf", [])]
    if "items" in schema:
        children.append(schema["items"])
    for child in children:
        yield from walk_schema(child)


def test_schema_has_no_bounds_patterns_or_references():
    keywords = {keyword for schema in walk_schema(OUTPUT_SCHEMA) for keyword in schema}

    assert keywords == {
        "additionalProperties",
        "anyOf",
        "description",
        "enum",
        "items",
        "properties",
        "required",
        "type",
    }


def test_every_object_is_closed_and_requires_all_properties():
    objects = [schema for schema in walk_schema(OUTPUT_SCHEMA) if schema.get("type") == "object"]

    assert [schema["additionalProperties"] for schema in objects] == [False] * 3
    assert all(schema["required"] == list(schema["properties"]) for schema in objects)


def test_exercise_properties_match_draft_fields():
    assert EXERCISE_SCHEMA["properties"].keys() == build_draft_exercise().keys()


def test_bounds_move_into_description():
    assert EXERCISE_SCHEMA["properties"]["restSec"]["description"] == "minimum: 15. maximum: 600."
