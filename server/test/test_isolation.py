"""Walks every model and route, so a new one is covered without a change here. It needs only its factory."""

import re
import uuid

import pytest
from django.urls import get_resolver
from drf_spectacular.generators import EndpointEnumerator
from rest_framework import serializers
from rest_framework.permissions import AllowAny
from rest_framework.test import APIClient

from enquadre.core.account_scope import MissingAccountScopeError
from enquadre.core.models import AccountOwnedModel
from enquadre.core.views import AccountScopedView
from test.database import read_raw_row
from test.routes import PATH_PARAMETER, TENANT_MODELS, create_path_rows, create_row, find_subclasses

PRIVATE_ROUTES = [
    pytest.param(method, path, callback.cls, id=f"{method} {path}")
    for path, _, method, callback in EndpointEnumerator(get_resolver().url_patterns).get_api_endpoints()
    if AllowAny not in callback.cls.permission_classes
]
ROUTES_WITH_ID = [route for route in PRIVATE_ROUTES if re.search(r"\{(pk|id|\w+_id)\}", route.values[1])]
SERIALIZER_CLASSES = sorted(
    {found for found in find_subclasses(serializers.Serializer) if found.__module__.startswith("enquadre.")},
    key=str,
)
RELATION_FIELDS = [
    pytest.param(getattr(field, "child_relation", field), id=f"{serializer_class.__name__}.{name}")
    for serializer_class in SERIALIZER_CLASSES
    if hasattr(serializer_class, "Meta") or not issubclass(serializer_class, serializers.ModelSerializer)
    for name, field in serializer_class().fields.items()
    if isinstance(field, serializers.RelatedField | serializers.ManyRelatedField) and not field.read_only
]


def send_request(api_client, method, path, row_ids):
    return api_client.generic(method, path.format(**row_ids), "{}", content_type="application/json")


@pytest.mark.parametrize("model", TENANT_MODELS)
def test_model_is_owned_by_an_account(model):
    assert issubclass(model, AccountOwnedModel)


@pytest.mark.django_db
@pytest.mark.parametrize("model", TENANT_MODELS)
def test_default_manager_raises_outside_account_scope(model):
    with pytest.raises(MissingAccountScopeError):
        model._default_manager.count()


@pytest.mark.parametrize(("method", "path", "view_class"), PRIVATE_ROUTES)
def test_private_route_enters_account_scope(method, path, view_class):
    assert issubclass(view_class, AccountScopedView)


@pytest.mark.django_db
@pytest.mark.parametrize(("method", "path", "view_class"), PRIVATE_ROUTES)
def test_private_route_requires_token(method, path, view_class):
    response = APIClient().generic(method, PATH_PARAMETER.sub(str(uuid.uuid4()), path))

    assert response.status_code == 401


@pytest.mark.parametrize(("method", "path", "view_class"), ROUTES_WITH_ID)
def test_foreign_id_in_path_gets_same_status_as_missing_id(
    api_client, other_account, method, path, view_class
):
    rows = create_path_rows(path, view_class, other_account)

    foreign_response = send_request(api_client, method, path, {name: row.pk for name, row in rows.items()})
    missing_response = send_request(api_client, method, path, {name: uuid.uuid4() for name in rows})

    assert foreign_response.status_code == missing_response.status_code
    assert foreign_response.status_code in ({204, 404} if method == "DELETE" else {404})


@pytest.mark.parametrize(("method", "path", "view_class"), ROUTES_WITH_ID)
def test_foreign_id_in_path_leaves_row_unchanged(api_client, other_account, method, path, view_class):
    rows = create_path_rows(path, view_class, other_account)
    expected_columns = [read_raw_row(row) for row in rows.values()]

    send_request(api_client, method, path, {name: row.pk for name, row in rows.items()})

    assert [read_raw_row(row) for row in rows.values()] == expected_columns


@pytest.mark.parametrize("field", RELATION_FIELDS)
def test_relation_field_refuses_foreign_id(account, other_account, field):
    foreign_row = create_row(field.get_queryset().model, other_account)

    with pytest.raises(serializers.ValidationError) as error:
        field.to_internal_value(str(foreign_row.pk))

    assert error.value.get_codes() == ["does_not_exist"]
