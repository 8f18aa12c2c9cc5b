"""Convert `mobilenet_v2_mid` of the npm package nsfwjs 4.3.0 to a NumPy archive."""

import argparse
import base64
import json
import math
import subprocess
from pathlib import Path
from typing import Any

import numpy as np

CONVOLUTION_OPERATIONS = ("_FusedConv2D", "FusedDepthwiseConv2dNative")


def read_commonjs_export(path: Path) -> str:
    """Return the export of the CommonJS module at `path` as JSON text."""
    script = "process.stdout.write(JSON.stringify(require(process.argv[1])))"
    return subprocess.check_output(["node", "-e", script, str(path.resolve())], text=True)


def convert_weights(model_directory: Path) -> dict[str, Any]:
    """Return `weight<i>` (OIHW), `bias<i>` and `stride<i>` of each convolution in graph order."""
    model = json.loads(read_commonjs_export(model_directory / "model.min.js"))
    manifest = model["weightsManifest"][0]
    quantized = b"".join(
        base64.b64decode(json.loads(read_commonjs_export(model_directory / f"{shard}.min.js")))
        for shard in manifest["paths"]
    )
    tensors = {}
    offset = 0
    for entry in manifest["weights"]:
        count = math.prod(entry["shape"])
        values = np.frombuffer(quantized, np.uint8, count, offset).reshape(entry["shape"])
        quantization = entry["quantization"]
        tensors[entry["name"]] = values * quantization["scale"] + quantization["min"]
        offset += count

    nodes = [n for n in model["modelTopology"]["node"] if n["op"] in CONVOLUTION_OPERATIONS]
    arrays = {}
    for index, node in enumerate(nodes):
        axes = (3, 2, 0, 1) if node["op"] == "_FusedConv2D" else (2, 3, 0, 1)
        arrays[f"weight{index}"] = tensors[node["input"][1]].transpose(axes).astype(np.float32)
        arrays[f"bias{index}"] = tensors[node["input"][2]].astype(np.float32)
        arrays[f"stride{index}"] = np.array(int(node["attr"]["strides"]["list"]["i"][1]))
    return arrays


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("package_directory", type=Path, help="the unpacked npm package")
    parser.add_argument("output_path", type=Path)
    arguments = parser.parse_args()
    arrays = convert_weights(arguments.package_directory / "dist/models/mobilenet_v2_mid")
    np.savez_compressed(arguments.output_path, **arrays)


if __name__ == "__main__":
    main()
