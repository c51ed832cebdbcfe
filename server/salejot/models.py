"""Database tables. A change here needs a migration."""

import uuid
from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar

from flask_login import UserMixin
from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Text, func
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, relationship


class Plan(StrEnum):
    FREE = "free"
    PRO = "pro"


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        Plan: Enum(Plan, values_callable=lambda plans: [plan.value for plan in plans]),
    }


class User(Base):
    __tablename__ = "users"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    plan: Mapped[Plan] = mapped_column(default=Plan.FREE)
    pro_expires_at: Mapped[datetime | None]


class UserSession(Base, UserMixin):  # type: ignore[misc]  # Flask-Login is untyped.
    """One signed-in phone. It is the principal that Flask-Login loads for a request."""

    __tablename__ = "sessions"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    last_used_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)
    # The Socket.IO ID of the latest connection, which lets any process close it.
    socket_id: Mapped[str | None]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    def get_id(self) -> str:
        return self.token_hash.hex()


class ResetToken(Base):
    __tablename__ = "reset_tokens"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]
