"""MobileNetV2 (width 1.4) with five outputs."""

import math
from itertools import pairwise
from pathlib import Path
from typing import NamedTuple

import numpy as np
import torch
from torch import Tensor, nn

CONVOLUTION_COUNT = 52
STRIDE_16_BLOCK_INDEX = 13
"""Index in `Network.blocks` of the last block whose output has a stride of 16 pixels."""
POOLED_BLOCK_INDICES = (6, 10, STRIDE_16_BLOCK_INDEX)
"""Blocks whose mean and standard deviation give the image head the photo's color and texture."""
INITIAL_PRESENCE_LOGIT = -4.5
INITIAL_FOOD_LOGIT = 2.0
INITIAL_KCAL = 300
LOCAL_PRESENCE_SCALE = 0.3
LOG_KCAL_SCALE = 0.15
"""Log kcal varies less than a logit, so it takes smaller steps at the same learning rate."""


class Outputs(NamedTuple):
    main_food: Tensor
    """Softmax logits per food: which food is the main one."""
    presence: Tensor
    """Sigmoid logits per family: whether it is on the plate."""
    is_food: Tensor
    """One sigmoid logit: whether the photo shows food."""
    log_kcal: Tensor
    """Natural logarithm of the kcal of all the food in the photo."""
    cells: Tensor
    """Softmax logits per 16-pixel cell: background, unnamed food, then each family."""


class ConvolutionUnit(nn.Module):
    """A pretrained convolution whose folded batch normalization is restored for training."""

    def __init__(self, weight: Tensor, bias: Tensor, stride: int, has_activation: bool) -> None:
        super().__init__()
        output_channels, group_channels, kernel_size, _ = weight.shape
        groups = output_channels if group_channels == 1 else 1
        self.convolution = nn.Conv2d(
            group_channels * groups,
            output_channels,
            kernel_size,
            stride,
            kernel_size // 2,
            groups=groups,
            bias=False,
        )
        self.filter_norms = weight.flatten(1).norm(dim=1).clamp_min(1e-6)
        self.convolution.weight.data = weight / self.filter_norms.view(-1, 1, 1, 1)
        self.normalization = nn.BatchNorm2d(output_channels, eps=1e-3)
        self.normalization.weight.data = self.filter_norms * (1 + self.normalization.eps) ** 0.5
        self.normalization.bias.data = bias
        self.activation = nn.ReLU6(inplace=True) if has_activation else nn.Identity()

    def restore_normalization(self, _module: nn.Module, inputs: tuple[Tensor]) -> None:
        """Set the normalization so that, on `inputs`, the unit equals the folded convolution."""
        variance, mean = torch.var_mean(inputs[0], dim=(0, 2, 3))
        norms = self.filter_norms.to(mean.device)
        self.normalization.weight.data = norms * (variance + self.normalization.eps).sqrt()
        self.normalization.bias.data += norms * mean
        self.normalization.running_mean, self.normalization.running_var = mean, variance

    def forward(self, features: Tensor) -> Tensor:
        return self.activation(self.normalization(self.convolution(features)))


class Block(nn.Module):
    def __init__(self, units: list[ConvolutionUnit]) -> None:
        super().__init__()
        self.units = nn.Sequential(*units)
        self.output_channels = units[-1].convolution.out_channels
        self.is_residual = units[0].convolution.in_channels == self.output_channels and all(
            unit.convolution.stride == (1, 1) for unit in units
        )

    def forward(self, features: Tensor) -> Tensor:
        return features + self.units(features) if self.is_residual else self.units(features)


def load_blocks(initial_weights_path: Path) -> nn.ModuleList:
    arrays = np.load(initial_weights_path)
    # The stem, a block without expansion, 16 blocks of three units, and the final unit.
    boundaries = [0, 1, *range(3, CONVOLUTION_COUNT, 3), CONVOLUTION_COUNT]
    units = [
        ConvolutionUnit(
            torch.from_numpy(arrays[f"weight{index}"]).contiguous(),
            torch.from_numpy(arrays[f"bias{index}"]),
            int(arrays[f"stride{index}"]),
            has_activation=index % 3 != 2,
        )
        for index in range(CONVOLUTION_COUNT)
    ]
    return nn.ModuleList(Block(units[start:end]) for start, end in pairwise(boundaries))


class Network(nn.Module):
    def __init__(self, initial_weights_path: Path, food_count: int, family_count: int) -> None:
        super().__init__()
        self.blocks = load_blocks(initial_weights_path)
        channels = self.blocks[-1].output_channels
        pooled_size = channels + 2 * sum(
            self.blocks[index].output_channels for index in POOLED_BLOCK_INDICES
        )
        self.head_sizes = [food_count, family_count, 1, 1]
        output_layer = nn.Linear(pooled_size, sum(self.head_sizes))
        nn.init.zeros_(output_layer.weight)
        output_layer.bias.data[food_count:-2] = INITIAL_PRESENCE_LOGIT
        output_layer.bias.data[-2:] = torch.tensor([INITIAL_FOOD_LOGIT, 0])
        self.image_head = nn.Sequential(nn.BatchNorm1d(pooled_size), nn.Dropout(0.2), output_layer)
        self.local_presence_head = nn.Conv2d(channels, family_count, 1, bias=False)
        self.coarse_cell_head = nn.Conv2d(channels, family_count + 2, 1)
        fine_channels = self.blocks[STRIDE_16_BLOCK_INDEX].output_channels
        self.fine_cell_head = nn.Conv2d(fine_channels, family_count + 2, 1)
        nn.init.zeros_(self.fine_cell_head.weight)

    @torch.no_grad()
    def restore_normalization(self, images: Tensor) -> None:
        """Call once before training, with a representative batch."""
        hooks = [
            unit.normalization.register_forward_pre_hook(unit.restore_normalization)
            for unit in self.modules()
            if isinstance(unit, ConvolutionUnit)
        ]
        self.eval()(images)
        for hook in hooks:
            hook.remove()

    def forward(self, images: Tensor) -> Outputs:
        """`images` is N×3×H×W RGB in [-1, 1], with H and W multiples of 32."""
        features, statistics = images, []
        for index, block in enumerate(self.blocks):
            features = block(features)
            if index in POOLED_BLOCK_INDICES:
                variance = features.var(dim=(2, 3), correction=0)
                statistics += [features.mean(dim=(2, 3)), (variance + 1e-4).sqrt()]
            if index == STRIDE_16_BLOCK_INDEX:
                fine_cells = self.fine_cell_head(features)
        coarse_cells = nn.functional.interpolate(
            self.coarse_cell_head(features), scale_factor=2, mode="bilinear"
        )
        pooled = torch.cat([*statistics, features.mean(dim=(2, 3))], dim=1)
        main_food, presence, is_food, log_kcal = self.image_head(pooled).split(
            self.head_sizes, dim=1
        )
        # The mean over the photo dilutes a small side dish, and the maximum does not.
        local_presence = self.local_presence_head(features).amax(dim=(2, 3))
        return Outputs(
            main_food=main_food,
            presence=presence + LOCAL_PRESENCE_SCALE * local_presence,
            is_food=is_food,
            log_kcal=math.log(INITIAL_KCAL) + LOG_KCAL_SCALE * log_kcal,
            cells=coarse_cells + fine_cells,
        )
