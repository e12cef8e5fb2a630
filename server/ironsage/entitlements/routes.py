from flask import Blueprint

from ironsage.api.errors import ErrorCode
from ironsage.api.spec import BODY_ERRORS, define_operation
from ironsage.entitlements.schemas import Entitlement, ReceiptRequest, build_entitlement
from ironsage.entitlements.subscriptions import redeem_receipt, refresh_if_stale
from ironsage.installs.authentication import get_token_hash, require_install
from ironsage.installs.queries import find_install

blueprint = Blueprint("entitlements", __name__)

COMMON_ERRORS = [
    ErrorCode.UNAUTHORIZED,
    ErrorCode.STORE_UNAVAILABLE,
    ErrorCode.DATABASE_UNAVAILABLE,
]


@blueprint.get("/entitlement")
@require_install
@define_operation("getEntitlement", Entitlement, errors=COMMON_ERRORS)
def get_entitlement() -> Entitlement:
    """Get the install's Pro entitlement."""
    install = find_install(get_token_hash())
    if install is not None:
        refresh_if_stale(install.subscription)
    return build_entitlement(install)


@blueprint.put("/entitlement")
@require_install
@define_operation(
    "putEntitlement", Entitlement, errors=[*COMMON_ERRORS, *BODY_ERRORS, ErrorCode.INVALID_RECEIPT]
)
def put_entitlement(json: ReceiptRequest) -> Entitlement:
    """Verify a store receipt and link its subscription to the install.

    A genuine receipt whose subscription expired or was refunded gives 200 with `pro` false.
    """
    return build_entitlement(redeem_receipt(get_token_hash(), json.store, json.receipt))
