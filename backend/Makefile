PYTHON ?= python3
BIN := .venv/bin

.PHONY: install lock test lint typecheck format openapi benchmark load-test

install:
	$(PYTHON) -m venv .venv
	$(BIN)/pip install --require-hashes --no-compile -r requirements/dev.txt

lock:
	$(BIN)/uv pip compile --universal --generate-hashes --python-version 3.11 -o requirements/base.txt pyproject.toml
	$(BIN)/uv pip compile --universal --generate-hashes --python-version 3.11 --extra dev -c requirements/base.txt -o requirements/dev.txt pyproject.toml

test:
	$(BIN)/pytest $(ARGUMENTS)

lint:
	$(BIN)/ruff check .
	$(BIN)/ruff format --check .

typecheck:
	$(BIN)/mypy

format:
	$(BIN)/ruff check --fix-only .
	$(BIN)/ruff format .

openapi:
	$(BIN)/python manage.py spectacular --validate --fail-on-warn --file openapi.yaml

benchmark:
	$(BIN)/python -m dev.load.run_benchmark $(ARGUMENTS)

load-test:
	$(BIN)/python -m dev.load.run_load_test $(ARGUMENTS)
