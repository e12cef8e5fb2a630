from typing import Any

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


def remove_defaults(schema: dict[str, Any]) -> None:
    """openapi-typescript types a property that has a `default` as required."""
    for property_schema in schema["properties"].values():
        property_schema.pop("default", None)


class ApiModel(BaseModel):
    """Base of every JSON body: camelCase keys, and no unknown keys."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        extra="forbid",
        frozen=True,
        hide_input_in_errors=True,
        use_attribute_docstrings=True,
        json_schema_extra=remove_defaults,
    )
