"""Fine-tune the network on prepared shards, and write network.onnx and foods.json."""

import argparse
import math
import random
import time
from pathlib import Path

import torch
from torch import Tensor
from torch.nn import functional
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from tools.photo_model.augmentation import (
    CELL_TARGET_SIZE,
    augment_batch,
    normalize_images,
    paste_strips,
)
from tools.photo_model.dataset import Dataset, build_dataset, decode_images, load_photos
from tools.photo_model.export import export_model
from tools.photo_model.loss import Targets, compute_cell_loss, compute_image_loss, select_targets
from tools.photo_model.network import Network
from tools.photo_model.vocabulary import Vocabulary

LEARNING_RATE = 1.5e-3
BLOCK_LEARNING_RATE_DECAY = 0.92
"""Each block learns at this factor times the rate of the next block."""
WARMUP_STEPS = 300
WEIGHT_DECAY = 0.05
CELL_LOSS_WEIGHT = 3
PASTE_PROBABILITY = 0.4
ROUND_COUNT = 10
FIRST_PSEUDO_LABEL_ROUND = 3
MIN_PSEUDO_LABEL_PROBABILITY = 0.35
AVERAGING_INTERVAL = 8


def build_batch(images: Tensor, dataset: Dataset, rows: Tensor) -> tuple[Tensor, Tensor, Targets]:
    """Return augmented crops, their cell classes and their targets."""
    crops, cells = augment_batch(images[rows], dataset.cells[rows])
    targets = select_targets(dataset, rows)
    if random.random() < PASTE_PROBABILITY:
        # Two photos side by side approximate a plate of two foods.
        cell_count = random.randint(4, CELL_TARGET_SIZE // 2)
        crops, cells = paste_strips(crops, cell_count), paste_strips(cells, cell_count)
        targets = targets.mix_pairs(cell_count / CELL_TARGET_SIZE)
    return crops.contiguous(memory_format=torch.channels_last), cells, targets


def create_optimizer(network: Network) -> torch.optim.Optimizer:
    heads = torch.nn.ModuleList(
        [network.image_head, network.coarse_cell_head, network.fine_cell_head]
    )
    groups = [
        {
            "params": [p for p in module.parameters() if (p.ndim > 1) == is_decayed],
            "lr": LEARNING_RATE * BLOCK_LEARNING_RATE_DECAY**depth,
            "weight_decay": WEIGHT_DECAY if is_decayed else 0,
        }
        for depth, module in enumerate([heads, *reversed(network.blocks)])
        for is_decayed in (True, False)
    ]
    return torch.optim.AdamW(groups)


def autocast(device: torch.device) -> torch.autocast:
    return torch.autocast(device.type, torch.bfloat16, enabled=device.type == "cuda")


@torch.no_grad()
def predict_main_food(network: Network, images: Tensor, rows: Tensor) -> Tensor:
    """Return food probabilities, averaged over each photo and its mirror image."""
    probabilities = []
    for chunk in rows.split(256):
        inputs = normalize_images(images[chunk])
        with autocast(inputs.device):
            logits = network(inputs).main_food + network(inputs.flip(3)).main_food
        probabilities.append((logits.float() / 2).softmax(dim=1))
    return torch.cat(probabilities)


def assign_pseudo_labels(dataset: Dataset, rows: Tensor, probabilities: Tensor) -> None:
    """Label `rows` with the network's sharpened predictions where it is confident enough."""
    is_confident = probabilities.amax(dim=1, keepdim=True) >= MIN_PSEUDO_LABEL_PROBABILITY
    sharpened = functional.normalize(probabilities**2, p=1, dim=1)
    dataset.main_labels[rows, : probabilities.shape[1]] = sharpened * is_confident


def train_network(
    network: Network, images: Tensor, dataset: Dataset, arguments: argparse.Namespace
) -> Network:
    """Return the exponential moving average of the trained weights."""
    is_labelled = dataset.main_labels.sum(dim=1) > 0
    validation_rows = dataset.get_validation_rows()
    unlabelled_rows = (~is_labelled & (dataset.is_food > 0)).nonzero()[:, 0]
    sampling_weights = dataset.sampling_weights.index_fill(0, validation_rows, 0)
    print(f"{int(is_labelled.sum())} labelled and {len(unlabelled_rows)} unlabelled food photos")

    sample_rows = torch.multinomial(sampling_weights, arguments.batch_size * 2, replacement=True)
    network.restore_normalization(build_batch(images, dataset, sample_rows)[0])
    average = AveragedModel(network, multi_avg_fn=get_ema_multi_avg_fn(0.98), use_buffers=True)
    average.eval()
    optimizer = create_optimizer(network)
    peak_rates = [group["lr"] for group in optimizer.param_groups]
    network.train()
    start_time = time.monotonic()
    step, progress = 0, 0.0
    for round_index in range(ROUND_COUNT):
        round_weights = sampling_weights.clone()
        if round_index < FIRST_PSEUDO_LABEL_ROUND:
            round_weights[unlabelled_rows] *= 0.2
        elif len(unlabelled_rows):
            probabilities = predict_main_food(average.module, images, unlabelled_rows)
            assign_pseudo_labels(dataset, unlabelled_rows, probabilities)
        round_rows = torch.multinomial(
            round_weights, arguments.steps * arguments.batch_size, replacement=True
        )
        for rows in round_rows.view(-1, arguments.batch_size):
            rate_factor = min((step + 1) / WARMUP_STEPS, (1 + math.cos(math.pi * progress)) / 2)
            for group, peak_rate in zip(optimizer.param_groups, peak_rates, strict=True):
                group["lr"] = peak_rate * rate_factor
            crops, cells, targets = build_batch(images, dataset, rows)
            with autocast(rows.device):
                outputs = network(crops)
            image_loss = compute_image_loss(outputs, targets, dataset.label_foods)
            (image_loss + CELL_LOSS_WEIGHT * compute_cell_loss(outputs, cells)).backward()
            optimizer.step()
            optimizer.zero_grad()
            if step % AVERAGING_INTERVAL == 0:
                average.update_parameters(network)
            step += 1
            elapsed_seconds = time.monotonic() - start_time
            progress = max(step / arguments.steps, elapsed_seconds / arguments.time_limit)
            if progress >= (round_index + 1) / ROUND_COUNT:
                break
        probabilities = predict_main_food(average.module, images, validation_rows)
        accuracy = dataset.measure_accuracy(validation_rows, probabilities)
        print(
            f"step {step}, {elapsed_seconds:.0f} s: "
            f"validation accuracy {accuracy:.1%} of {len(validation_rows)} photos",
            flush=True,
        )
    averaged_network: Network = average.module
    return averaged_network


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("shards_directory", type=Path)
    parser.add_argument("initial_weights_path", type=Path)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--steps", type=int, default=20_000)
    parser.add_argument("--batch-size", type=int, default=256)
    parser.add_argument(
        "--time-limit", type=float, default=math.inf, help="seconds; shortens the schedule to fit"
    )
    parser.add_argument("--seed", type=int, default=0)
    arguments = parser.parse_args()

    random.seed(arguments.seed)
    torch.manual_seed(arguments.seed)
    torch.backends.cudnn.benchmark = True
    device = torch.device("cuda" if torch.cuda.is_available() else "cpu")
    vocabulary = Vocabulary()
    photos = load_photos(sorted(arguments.shards_directory.glob("*.zip")))
    images, dataset = decode_images(photos, device), build_dataset(photos, vocabulary, device)
    network = Network(
        arguments.initial_weights_path, len(vocabulary.foods), len(vocabulary.families)
    ).to(device, memory_format=torch.channels_last)
    network = train_network(network, images, dataset, arguments)
    export_model(network, vocabulary, arguments.output_directory)


if __name__ == "__main__":
    main()
