"""Base classes of every authenticated endpoint."""

from contextlib import ExitStack
from typing import TYPE_CHECKING, Any, TypeVar, cast

from django.db import IntegrityError, transaction
from django.http import HttpRequest
from django.http.response import HttpResponseBase
from rest_framework import mixins, serializers, status
from rest_framework.generics import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer
from rest_framework.views import APIView
from rest_framework.viewsets import GenericViewSet

from enquadre.core.account_scope import activate_account_scope
from enquadre.core.invalidation import broadcast_invalidation
from enquadre.core.models import AccountOwnedModel
from enquadre.core.serializers import parse_input

if TYPE_CHECKING:
    from enquadre.accounts.models import Account

OwnedModelT = TypeVar("OwnedModelT", bound=AccountOwnedModel)


class AccountScopedView(APIView):
    """Enters the account scope here, because DRF authenticates after the middleware has run."""

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        with ExitStack() as self._exit_stack:
            return super().dispatch(request, *args, **kwargs)

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        self._exit_stack.enter_context(activate_account_scope(cast("Account", request.user)))


class AccountScopedViewSet(AccountScopedView, GenericViewSet[OwnedModelT]):
    """Register it with the resource's name as `basename`: the mixins below invalidate that name."""

    def get_locked_object(self) -> OwnedModelT:
        """Return the addressed row, locked until the end of the transaction."""
        queryset = self.get_queryset().select_for_update(of=("self",), no_key=True)
        return get_object_or_404(queryset, pk=self.kwargs["pk"])

    def invalidate_resource(self) -> None:
        broadcast_invalidation(str(self.basename))


class RowIdSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()


class RepeatableCreateMixin(AccountScopedViewSet[OwnedModelT]):
    """A replayed create returns the row that the first request stored, and changes nothing."""

    def create(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        row_id = parse_input(RowIdSerializer, request.data)["id"]
        queryset = self.get_queryset()
        if existing_row := queryset.filter(pk=row_id).first():
            return Response(self.get_serializer(existing_row).data, status=status.HTTP_201_CREATED)

        serializer = self.get_serializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        try:
            with transaction.atomic():
                self.perform_create(serializer)
        except IntegrityError:
            if not queryset.model.unscoped.filter(pk=row_id).exists():
                raise
            # Either a concurrent replay inserted the row, or the id belongs to another account.
            serializer = self.get_serializer(get_object_or_404(queryset, pk=row_id))
        return Response(serializer.data, status=status.HTTP_201_CREATED)

    def perform_create(self, serializer: BaseSerializer[OwnedModelT]) -> None:
        serializer.save()
        self.invalidate_resource()


class PartialUpdateMixin(AccountScopedViewSet[OwnedModelT]):
    """PATCH sets absolute values. The row lock keeps concurrent updates of different fields."""

    def partial_update(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        with transaction.atomic():
            serializer = self.get_serializer(self.get_locked_object(), data=request.data, partial=True)
            serializer.is_valid(raise_exception=True)
            self.perform_update(serializer)
        return Response(serializer.data)

    def perform_update(self, serializer: BaseSerializer[OwnedModelT]) -> None:
        serializer.save()
        self.invalidate_resource()


class RepeatableDestroyMixin(AccountScopedViewSet[OwnedModelT]):
    """Deleting a row that the account does not have succeeds, so that a replay is not refused."""

    def destroy(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        row_id = parse_input(RowIdSerializer, {"id": self.kwargs["pk"]})["id"]
        with transaction.atomic():
            if row := self.get_queryset().filter(pk=row_id).first():
                self.perform_destroy(row)
        return Response(status=status.HTTP_204_NO_CONTENT)

    def perform_destroy(self, row: OwnedModelT) -> None:
        row.delete()
        self.invalidate_resource()


class AccountScopedModelViewSet(
    mixins.ListModelMixin,
    mixins.RetrieveModelMixin,
    RepeatableCreateMixin[OwnedModelT],
    PartialUpdateMixin[OwnedModelT],
    RepeatableDestroyMixin[OwnedModelT],
):
    pass
