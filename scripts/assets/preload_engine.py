"""Imports every module of the engine, whose sources do not ship, and warms up its caches."""

import importlib
import pkgutil

import termwise_engine
from termwise_engine.warmup import warm_up

for module in pkgutil.walk_packages(termwise_engine.__path__, "termwise_engine."):
    importlib.import_module(module.name)

importlib.import_module("termwise_worker")
warm_up()
