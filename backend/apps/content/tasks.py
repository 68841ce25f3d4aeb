import logging
from uuid import UUID

from celery import shared_task
from kombu.exceptions import OperationalError

from apps.content.services.releases import activate_release

logger = logging.getLogger(__name__)


@shared_task
def publish_release(release_id: str) -> None:
    activate_release(UUID(release_id))


def queue_activation(release_id: UUID) -> None:
    """Hand a committed release to the worker, or activate it here if the broker is down."""
    try:
        publish_release.delay(str(release_id))
    except OperationalError:
        logger.warning("broker unreachable: activating release %s in this process", release_id)
        activate_release(release_id)
