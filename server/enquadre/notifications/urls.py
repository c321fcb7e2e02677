from rest_framework.routers import SimpleRouter

from enquadre.notifications.views import NotificationViewSet

router = SimpleRouter(trailing_slash=False, use_regex_path=False)
router.register("notifications", NotificationViewSet, basename="notifications")

urlpatterns = router.urls
