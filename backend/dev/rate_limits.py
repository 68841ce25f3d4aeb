from config.settings.base import RATE_LIMITS

# Every counter is still written, but tests and benchmarks, which share one address, exhaust none.
RAISED_RATE_LIMITS = {
    name: dict.fromkeys(limits, 1_000_000_000) for name, limits in RATE_LIMITS.items()
}
