"""Settings, read from environment variables of the same name in upper case."""

from typing import TypeVar

from pydantic import Field, NonNegativeInt, PositiveInt, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url


class EnvironmentConfig(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseConfig(EnvironmentConfig):
    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)

    @field_validator("database_url")
    @classmethod
    def select_driver(cls, database_url: str) -> str:
        """Accept the `postgres://` scheme that hosting platforms hand out."""
        url = make_url(database_url).set(drivername="postgresql+psycopg")
        return url.render_as_string(hide_password=False)


class Config(DatabaseConfig):
    hash_key: SecretStr = Field(min_length=32)
    trusted_proxy_count: NonNegativeInt
    plan_slots: PositiveInt = 48
    free_plans_per_install: NonNegativeInt = 10
    free_attempts_per_ip_per_day: NonNegativeInt = 30
    free_daily_budget: NonNegativeInt = 500
    pro_plans_per_day: NonNegativeInt = 20
    pro_plans_per_month: NonNegativeInt = 100
    pro_attempts_per_day: NonNegativeInt = 100
    pro_daily_budget: NonNegativeInt = 2000


ConfigT = TypeVar("ConfigT", bound=EnvironmentConfig)


def load_config(config_type: type[ConfigT]) -> ConfigT:
    """Read `config_type` from the environment, or exit with a line naming the bad variables."""
    try:
        return config_type()
    except ValidationError as error:
        prefix = config_type.model_config["env_prefix"]
        problems = "; ".join(
            f"{prefix}{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()
        )
        raise SystemExit(f"Invalid settings. {problems}") from None
