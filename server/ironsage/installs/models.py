from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ironsage.database import Model
from ironsage.entitlements.models import Subscription


class Install(Model):
    __tablename__ = "installs"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    free_workouts_used: Mapped[int]
    """The highest count of completed workouts that the app has reported."""
    subscription_id: Mapped[int | None] = mapped_column(ForeignKey(Subscription.id))

    subscription: Mapped[Subscription | None] = relationship()
