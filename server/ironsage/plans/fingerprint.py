import hmac
from dataclasses import dataclass
from ipaddress import IPv6Address, IPv6Network

from ironsage.plans.schemas import PlanRequest
from ironsage.services import get_config


@dataclass(frozen=True)
class RequestFingerprint:
    """All that is stored about a request. Keyed hashes cannot be reversed by enumeration."""

    idempotency_key: str
    request_hash: str
    ip_hash: str


def build_fingerprint(
    idempotency_key: str, plan_request: PlanRequest, ip_address: str
) -> RequestFingerprint:
    return RequestFingerprint(
        idempotency_key=idempotency_key,
        request_hash=compute_keyed_hash(plan_request.model_dump_json()),
        ip_hash=compute_keyed_hash(normalize_ip_address(ip_address)),
    )


def compute_keyed_hash(value: str) -> str:
    key = get_config().hash_key.get_secret_value()
    return hmac.new(key.encode(), value.encode(), "sha256").hexdigest()


def normalize_ip_address(ip_address: str) -> str:
    """Reduce an IPv6 address to its /64 prefix, within which a device can choose any address."""
    try:
        address = IPv6Address(ip_address)
    except ValueError:
        return ip_address
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
