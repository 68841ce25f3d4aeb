from django.urls import path

from apps.assistant.views import MessagesView, TopicsView

urlpatterns = [
    path("assistant/topics", TopicsView.as_view()),
    path("assistant/topics/<uuid:id>/messages", MessagesView.as_view()),
]
