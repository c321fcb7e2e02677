from config.settings.base import env

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["enquadre.accounts.authentication.DeviceTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["enquadre.accounts.permissions.HasActiveSubscription"],
    # The OpenAPI file describes the API, so OPTIONS is not served.
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_PARSER_CLASSES": ["enquadre.core.parsers.DepthLimitedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["enquadre.core.renderers.OrjsonRenderer"],
    "DEFAULT_PAGINATION_CLASS": "enquadre.core.pagination.NewestFirstPagination",
    "DEFAULT_SCHEMA_CLASS": "enquadre.core.schema.ErrorDocumentingSchema",
    "EXCEPTION_HANDLER": "enquadre.core.error_responses.handle_exception",
    # 0 ignores X-Forwarded-For, which a client can forge.
    "NUM_PROXIES": env.int("PROXY_COUNT", default=0),
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Enquadre API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    # Replacing the default hook keeps enums inline, so the `status` fields of two models cannot collide.
    "POSTPROCESSING_HOOKS": ["enquadre.core.schema.require_response_properties"],
}
