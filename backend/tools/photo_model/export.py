"""Write a trained network as a model directory that the server loads."""

import json
from pathlib import Path

import numpy as np
import onnx
import torch
from onnx import helper, numpy_helper

from tools.photo_model.network import Outputs
from tools.photo_model.shards import IMAGE_SIZE
from tools.photo_model.vocabulary import Vocabulary

MIN_HALF_PRECISION_SIZE = 10_000


def store_weights_as_float16(graph: onnx.GraphProto) -> None:
    """Halve the file size. ONNX Runtime folds the added casts back to float32 when it loads."""
    for initializer in graph.initializer:
        values = numpy_helper.to_array(initializer)
        if values.dtype == np.float32 and values.size >= MIN_HALF_PRECISION_SIZE:
            name, stored_name = initializer.name, f"{initializer.name}_float16"
            initializer.CopyFrom(numpy_helper.from_array(values.astype(np.float16), stored_name))
            cast = helper.make_node("Cast", [stored_name], [name], to=onnx.TensorProto.FLOAT)
            graph.node.insert(0, cast)


def export_model(network: torch.nn.Module, vocabulary: Vocabulary, output_directory: Path) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    network_path = output_directory / "network.onnx"
    torch.onnx.export(
        network.to("cpu", memory_format=torch.contiguous_format).eval(),
        (torch.zeros(1, 3, IMAGE_SIZE, IMAGE_SIZE),),
        network_path,
        input_names=["images"],
        output_names=list(Outputs._fields),
        dynamic_axes={"images": {0: "batch", 2: "height", 3: "width"}},
        dynamo=False,
    )
    model = onnx.load(network_path)
    store_weights_as_float16(model.graph)
    onnx.save(model, network_path)
    foods = [
        {"name": food.name, "family": food.family, "slots": food.slots} for food in vocabulary.foods
    ]
    lines = ",\n".join(f"  {json.dumps(food)}" for food in foods)
    (output_directory / "foods.json").write_text(f"[\n{lines}\n]\n", encoding="utf-8")
    # An empty calibration holds the defaults, until calibrate.py replaces it.
    (output_directory / "calibration.json").write_text("{}\n", encoding="utf-8")
