from typing import Literal, get_args

Region = Literal["england", "northern_ireland", "scotland", "wales", "ireland"]

REGIONS: tuple[Region, ...] = get_args(Region)
