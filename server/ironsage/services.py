"""What `create_app` receives, and access to it from a request or a job."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import cast

from flask import current_app

from ironsage.config import Config
from ironsage.generator.interface import PlanGenerator
from ironsage.stores.interface import ReceiptVerifier, Store


@dataclass(frozen=True)
class Services:
    """The outside systems."""

    plan_generator: PlanGenerator
    receipt_verifiers: Mapping[Store, ReceiptVerifier]


def get_services() -> Services:
    return cast(Services, current_app.extensions["ironsage.services"])


def get_config() -> Config:
    return cast(Config, current_app.extensions["ironsage.config"])
