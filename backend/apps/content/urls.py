from django.urls import path

from apps.content.views import ContentView, FormFileView

urlpatterns = [
    path("content", ContentView.as_view()),
    path("content/forms/<str:template_id>", FormFileView.as_view()),
]
