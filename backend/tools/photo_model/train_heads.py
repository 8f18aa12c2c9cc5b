"""Train output heads on the frozen initial network: the recipe for a machine without a GPU."""

import argparse
import random
from pathlib import Path
from typing import NamedTuple

import torch
from torch import Tensor, nn
from torch.nn import functional

from tools.photo_model.augmentation import CELL_TARGET_SIZE, CROP_SIZE, normalize_images
from tools.photo_model.dataset import (
    IGNORED_CELL,
    Dataset,
    build_dataset,
    decode_images,
    load_photos,
)
from tools.photo_model.export import export_model
from tools.photo_model.loss import Targets, compute_cell_loss, compute_image_loss, select_targets
from tools.photo_model.network import STRIDE_16_BLOCK_INDEX, Outputs, load_blocks
from tools.photo_model.shards import Photo
from tools.photo_model.vocabulary import Vocabulary

POOLED_BLOCK_INDICES = (7, 11, 13, 14, 16, 17)
"""Blocks whose expanded activations are pooled, besides the final one."""
HIDDEN_SIZE = 640
CELL_HIDDEN_SIZE = 128
BATCH_SIZE = 256
MASK_BATCH_SIZE = 8
LEARNING_RATE = 2e-3
WEIGHT_DECAY = 0.1


class Features(NamedTuple):
    pooled: Tensor
    """Square roots of the mean activations."""
    fine: Tensor
    """Feature map with a stride of 16 pixels."""
    coarse: Tensor
    """Feature map with a stride of 32 pixels."""


class FeatureExtractor(nn.Module):
    def __init__(self, initial_weights_path: Path) -> None:
        super().__init__()
        self.blocks = load_blocks(initial_weights_path)

    def forward(self, images: Tensor) -> Features:
        maps, means = [images], []
        for index, block in enumerate(self.blocks):
            if index in POOLED_BLOCK_INDICES:
                expanded = block.units[:2](maps[-1])
                means.append(expanded.mean(dim=(2, 3)))
                projected = block.units[2](expanded)
                maps.append(maps[-1] + projected if block.is_residual else projected)
            else:
                maps.append(block(maps[-1]))
        pooled = torch.cat([*means, maps[-1].mean(dim=(2, 3))], dim=1).sqrt()
        return Features(pooled, maps[1 + STRIDE_16_BLOCK_INDEX], maps[-2])


class FrozenNetwork(nn.Module):
    def __init__(
        self, extractor: FeatureExtractor, features: Features, vocabulary: Vocabulary
    ) -> None:
        super().__init__()
        self.extractor = extractor.requires_grad_(False)
        deviation, mean = torch.std_mean(features.pooled[::5].float(), dim=0)
        self.register_buffer("mean", mean)
        self.register_buffer("deviation", deviation + 0.03)
        food_count, family_count = len(vocabulary.foods), len(vocabulary.families)
        self.head_sizes = [food_count, family_count, 1]
        self.image_head = nn.Sequential(
            nn.Dropout(0.3),
            nn.Linear(len(mean), HIDDEN_SIZE),
            nn.BatchNorm1d(HIDDEN_SIZE),
            nn.ReLU(),
            nn.Dropout(0.3),
            nn.Linear(HIDDEN_SIZE, sum(self.head_sizes)),
        )
        self.image_head[-1].bias.data[food_count:-1] = -4.0
        self.fine_projection, self.coarse_projection = (
            nn.Sequential(nn.BatchNorm2d(channels), nn.Conv2d(channels, CELL_HIDDEN_SIZE, 1))
            for channels in (features.fine.shape[1], features.coarse.shape[1])
        )
        self.cell_head = nn.Conv2d(CELL_HIDDEN_SIZE, family_count + 2, 1)

    def apply_heads(self, features: Features) -> Outputs:
        logits = self.image_head((features.pooled - self.mean) / self.deviation)
        main_food, presence, is_food = logits.split(self.head_sizes, dim=1)
        coarse = functional.interpolate(
            self.coarse_projection(features.coarse), scale_factor=2, mode="bilinear"
        )
        cells = self.cell_head((self.fine_projection(features.fine) + coarse).relu())
        return Outputs(main_food, presence, is_food, cells)

    def forward(self, images: Tensor) -> Outputs:
        return self.apply_heads(self.extractor(images))


@torch.no_grad()
def extract_features(extractor: FeatureExtractor, photos: list[Photo]) -> Features:
    """Return `pooled` for every photo, and the feature maps for the photos with a mask."""
    chunks = []
    for start in range(0, len(photos), 16):
        chunk = photos[start : start + 16]
        images = normalize_images(decode_images(chunk, torch.device("cpu")))
        images = functional.interpolate(images, CROP_SIZE, mode="bilinear", antialias=True)
        pooled, fine, coarse = extractor.eval()(images)
        has_mask = torch.tensor([bool(photo.mask) for photo in chunk])
        chunks.append((pooled.half(), fine[has_mask].half(), coarse[has_mask].half()))
    return Features(*map(torch.cat, zip(*chunks, strict=True)))


def mix_pairs(pooled: Tensor, targets: Targets) -> tuple[Tensor, Targets]:
    """Approximate the features of two foods on one plate by mixing mean activations."""
    share = random.uniform(0.25, 0.5)
    activations = pooled**2
    return activations.lerp(activations.roll(1, 0), share).sqrt(), targets.mix_pairs(share)


def train_heads(network: FrozenNetwork, features: Features, dataset: Dataset, steps: int) -> None:
    parameters = [parameter for parameter in network.parameters() if parameter.requires_grad]
    optimizer = torch.optim.AdamW(parameters, weight_decay=WEIGHT_DECAY, fused=True)
    scheduler = torch.optim.lr_scheduler.OneCycleLR(optimizer, LEARNING_RATE, steps, pct_start=0.1)
    masks = dataset.cells[dataset.cells[:, 0, 0] != IGNORED_CELL, None].float()
    masks = functional.interpolate(masks, CELL_TARGET_SIZE, mode="nearest-exact")[:, 0].long()
    validation_rows = dataset.get_validation_rows()
    sampling_weights = dataset.sampling_weights.index_fill(0, validation_rows, 0)

    def predict(pooled: Tensor) -> tuple[Outputs, Tensor]:
        mask_rows = torch.randperm(len(masks))[:MASK_BATCH_SIZE]
        maps = (features.fine[mask_rows].float(), features.coarse[mask_rows].float())
        return network.apply_heads(Features(pooled, *maps)), masks[mask_rows]

    network.train()
    for step in range(steps):
        rows = torch.multinomial(sampling_weights, BATCH_SIZE, replacement=True)
        pooled, targets = features.pooled[rows].float(), select_targets(dataset, rows)
        if step % 2:
            pooled, targets = mix_pairs(pooled, targets)
        outputs, cells = predict(pooled)
        image_loss = compute_image_loss(outputs, targets, dataset.label_foods)
        (image_loss + compute_cell_loss(outputs, cells)).backward()
        optimizer.step()
        optimizer.zero_grad()
        scheduler.step()
    network.eval()
    outputs, _ = predict(features.pooled[validation_rows].float())
    accuracy = dataset.measure_accuracy(validation_rows, outputs.main_food)
    print(f"validation accuracy {accuracy:.1%} of {len(validation_rows)} photos")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("shards_directory", type=Path)
    parser.add_argument("initial_weights_path", type=Path)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--steps", type=int, default=2400)
    parser.add_argument("--seed", type=int, default=0)
    arguments = parser.parse_args()

    random.seed(arguments.seed)
    torch.manual_seed(arguments.seed)
    vocabulary = Vocabulary()
    # Frozen features gain nothing from unlabelled photos, nor from those of 64 pixels.
    photos = [
        photo
        for photo in load_photos(sorted(arguments.shards_directory.glob("*.zip")))
        if photo.labels and photo.source != "food101_small"
    ]
    extractor = FeatureExtractor(arguments.initial_weights_path)
    features = extract_features(extractor, photos)
    network = FrozenNetwork(extractor, features, vocabulary)
    dataset = build_dataset(photos, vocabulary, torch.device("cpu"))
    train_heads(network, features, dataset, arguments.steps)
    export_model(network, vocabulary, arguments.output_directory)


if __name__ == "__main__":
    main()
