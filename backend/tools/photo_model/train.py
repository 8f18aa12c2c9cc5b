"""Fine-tune the network on prepared shards, and write a model directory with a checkpoint."""

import argparse
import random
import time
from pathlib import Path

import cv2
import torch
from torch import nn
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from tools.photo_model.batches import BatchBuilder
from tools.photo_model.dataset import Dataset, build_dataset, load_photos
from tools.photo_model.export import export_model
from tools.photo_model.loss import compute_cell_loss, compute_image_loss
from tools.photo_model.network import Network
from tools.photo_model.vocabulary import Vocabulary

BATCH_SIZE = 48
BLOCK_LEARNING_RATE_DECAY = 0.93
"""Each block learns at this factor times the rate of the next block."""
WARMUP_STEPS = 150
DECAY_SHARE = 0.7
"""The last share of the steps, over which the learning rate falls linearly to 0."""
WEIGHT_DECAY = 0.05
AVERAGING_INTERVAL = 8
REPORT_INTERVAL = 500
CHECKPOINT_FILE_NAME = "checkpoint.pt"


def create_optimizer(network: Network, learning_rate: float) -> torch.optim.Optimizer:
    heads = nn.ModuleList(module for module in network.children() if module is not network.blocks)
    groups = [
        {
            "params": [p for p in module.parameters() if (p.ndim > 1) == is_decayed],
            "lr": learning_rate * BLOCK_LEARNING_RATE_DECAY**depth,
            "weight_decay": WEIGHT_DECAY if is_decayed else 0,
        }
        for depth, module in enumerate([heads, *reversed(network.blocks)])
        for is_decayed in (True, False)
    ]
    return torch.optim.AdamW(groups, fused=True)


@torch.no_grad()
def measure_validation(network: Network, builder: BatchBuilder, dataset: Dataset) -> str:
    rows = dataset.get_validation_rows()
    outputs = [network(builder.build_validation_images(chunk)) for chunk in rows.split(BATCH_SIZE)]
    accuracy = dataset.measure_accuracy(rows, torch.cat([output.main_food for output in outputs]))
    kcals = torch.cat([output.log_kcal[:, 0] for output in outputs]).exp()
    kcal_error = (kcals - dataset.log_kcal[rows].exp()).abs().nanmean()
    return f"validation accuracy {accuracy:.1%} of {len(rows)} photos, kcal MAE {kcal_error:.0f}"


def train_network(
    network: Network, builder: BatchBuilder, dataset: Dataset, arguments: argparse.Namespace
) -> Network:
    """Return the exponential moving average of the trained weights."""
    weights = dataset.sampling_weights * ~dataset.is_validation
    batch_rows = torch.multinomial(weights, arguments.steps * BATCH_SIZE, replacement=True)
    if arguments.checkpoint:
        network.load_state_dict(torch.load(arguments.checkpoint))
    else:
        network.restore_normalization(builder.build_training_batch(batch_rows[:256]).images)
    average = AveragedModel(network, multi_avg_fn=get_ema_multi_avg_fn(0.96), use_buffers=True)
    averaged_network: Network = average.module.eval()
    optimizer = create_optimizer(network, arguments.learning_rate)
    scheduler = torch.optim.lr_scheduler.LambdaLR(
        optimizer,
        lambda step: min((step + 1) / WARMUP_STEPS, 1, (1 - step / arguments.steps) / DECAY_SHARE),
    )
    network.train().blocks[: arguments.frozen_blocks].eval().requires_grad_(False)
    compiled_network = torch.compile(network, dynamic=False)
    start_time = time.monotonic()
    for step, rows in enumerate(batch_rows.split(BATCH_SIZE), start=1):
        images, cells, targets = builder.build_training_batch(rows)
        outputs = compiled_network(images)
        image_loss = compute_image_loss(outputs, targets, dataset.label_foods)
        (image_loss + compute_cell_loss(outputs, cells)).backward()
        optimizer.step()
        optimizer.zero_grad()
        scheduler.step()
        if step % AVERAGING_INTERVAL == 0:
            average.update_parameters(network)
        if step % REPORT_INTERVAL == 0 or step == arguments.steps:
            torch.save(
                averaged_network.state_dict(), arguments.output_directory / CHECKPOINT_FILE_NAME
            )
            report = measure_validation(averaged_network, builder, dataset)
            print(f"step {step}, {time.monotonic() - start_time:.0f} s: {report}", flush=True)
    return averaged_network


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("shards_directory", type=Path)
    parser.add_argument("initial_weights_path", type=Path)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--checkpoint", type=Path, help="continue from an earlier run's weights")
    parser.add_argument("--steps", type=int, default=6000, help=f"of {BATCH_SIZE} photos each")
    parser.add_argument("--size", type=int, default=224, help="crop in pixels; a multiple of 32")
    parser.add_argument("--frozen-blocks", type=int, default=7, help="the first N of 19 blocks")
    parser.add_argument("--learning-rate", type=float, default=7e-4)
    parser.add_argument("--seed", type=int, default=0)
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    random.seed(arguments.seed)
    torch.manual_seed(arguments.seed)
    cv2.setNumThreads(1)
    device = torch.device("cuda" if torch.cuda.is_available() else "cpu")
    vocabulary = Vocabulary()
    photos = load_photos(arguments.shards_directory)
    print(f"{len(photos)} labelled photos", flush=True)
    dataset = build_dataset(photos, vocabulary, device)
    network = Network(
        arguments.initial_weights_path, len(vocabulary.foods), len(vocabulary.families)
    ).to(device, memory_format=torch.channels_last)
    builder = BatchBuilder(photos, dataset, arguments.size)
    network = train_network(network, builder, dataset, arguments)
    export_model(network, vocabulary, arguments.output_directory)


if __name__ == "__main__":
    main()
