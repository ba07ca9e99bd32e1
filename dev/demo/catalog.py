"""The shops and the merchandise of the demo chain. All names are fictional."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Operator:
    code: str
    name: str


@dataclass(frozen=True)
class Shop:
    code: str
    name: str
    daily_receipt_count: int
    average_receipt: float
    yearly_growth: float
    # The relative change of sales at the height of summer.
    summer_change: float
    desk_count: int
    opens_on_sundays: bool
    opens_on_holidays: bool
    operators: tuple[Operator, ...]


@dataclass(frozen=True)
class Department:
    code: str
    name: str
    yearly_growth: float
    # The number of days of sales that the stock covers.
    cover_days: int


@dataclass(frozen=True, eq=False)
class Group:
    code: str
    name: str
    department: Department
    revenue_weight: float
    margin_rate: float
    unit_price: float
    summer_change: float
    brands: tuple[str, ...]


def create_operators(first_code: int, *names: str) -> tuple[Operator, ...]:
    return tuple(Operator(str(code), name) for code, name in enumerate(names, first_code))


SHOPS = (
    Shop(
        "CEN", "Centro", 960, 8.9, 0.06, -0.10, 3, True, False,
        create_operators(101, "Giulia Ferri", "Marco Bellini", "Sara Conti", "Luca Moretti", "Elena Riva", "Omar Sala"),
    ),
    Shop(
        "STA", "Stazione", 1010, 6.8, 0.04, 0.0, 3, True, True,
        create_operators(201, "Paolo Greco", "Chiara Villa", "Davide Serra", "Anna Longo", "Irene Costa", "Ivan Neri"),
    ),
    Shop(
        "LUN", "Lungomare", 640, 9.8, 0.03, 0.24, 2, True, False,
        create_operators(301, "Marta Leone", "Simone Gatti", "Noemi Parisi", "Fabio De Luca"),
    ),
    Shop(
        "BOR", "Borgo Antico", 330, 11.4, -0.02, -0.04, 2, False, False,
        create_operators(401, "Silvia Testa", "Nicolò Fabbri", "Teresa Marini", "Enzo Caputo"),
    ),
)  # fmt: skip

GROCERY = Department("10", "Grocery", 0.0, 42)
FRESH = Department("20", "Fresh", 0.04, 6)
DRINKS = Department("30", "Drinks", -0.07, 48)
FROZEN = Department("40", "Frozen", 0.02, 30)
HOUSEHOLD = Department("50", "Household", 0.01, 55)
APPLIANCES = Department("60", "Small appliances", 0.06, 75)

FRESH_FISH = Group("205", "Fresh fish", FRESH, 2.2, 0.30, 7.9, 0.2, ("Maréa Blu", "Mercato Verde"))
SPIRITS = Group("305", "Spirits", DRINKS, 1.8, 0.29, 11.5, -0.2, ("Alambicco Nero", "Colle Ardito"))

GROUPS = (
    Group("101", "Pasta and rice", GROCERY, 7.5, 0.26, 1.4, -0.1, ("Valdora", "Granoalto", "Mercato Verde")),
    Group("102", "Sauces and preserves", GROCERY, 5.5, 0.30, 1.9, 0.0, ("Valdora", "Orto Lieto", "Mercato Verde")),
    Group("103", "Oil and vinegar", GROCERY, 3.8, 0.22, 6.4, 0.0, ("Colle Ardito", "Valdora")),
    Group("104", "Biscuits and cereals", GROCERY, 6.2, 0.30, 2.5, -0.1, ("Fornetto Gaio", "Granoalto", "Valdora")),
    Group("105", "Coffee and tea", GROCERY, 4.8, 0.28, 3.9, -0.1, ("Tostabruna", "Mercato Verde")),
    Group("106", "Sweets and snacks", GROCERY, 4.6, 0.34, 1.8, -0.2, ("Dolcebrina", "Fornetto Gaio")),
    Group("201", "Fruit and vegetables", FRESH, 11.0, 0.38, 2.1, 0.2, ("Orto Lieto", "Mercato Verde")),
    Group("202", "Dairy", FRESH, 8.4, 0.28, 2.0, 0.0, ("Malga Serena", "Valdora", "Mercato Verde")),
    Group("203", "Meat", FRESH, 6.0, 0.30, 6.2, -0.1, ("Cascina Rovere", "Mercato Verde")),
    Group("204", "Cured meats and cheese", FRESH, 6.4, 0.35, 3.8, 0.1, ("Cascina Rovere", "Malga Serena")),
    FRESH_FISH,
    Group("206", "Bakery", FRESH, 4.2, 0.45, 1.6, 0.0, ("Fornetto Gaio", "Mercato Verde")),
    Group("301", "Water", DRINKS, 3.0, 0.33, 1.7, 0.4, ("Fonte Lunella", "Mercato Verde")),
    Group("302", "Soft drinks and juices", DRINKS, 3.2, 0.31, 1.5, 0.3, ("Frizzolo", "Orto Lieto")),
    Group("303", "Beer", DRINKS, 2.6, 0.27, 1.8, 0.35, ("Luppolo Matto", "Mercato Verde")),
    Group("304", "Wine", DRINKS, 4.4, 0.32, 5.6, -0.15, ("Colle Ardito", "Vigna Sorella")),
    SPIRITS,
    Group("401", "Frozen meals", FROZEN, 2.8, 0.29, 3.6, -0.1, ("Dolcebrina", "Maréa Blu", "Valdora")),
    Group("402", "Ice cream", FROZEN, 1.6, 0.33, 3.4, 0.7, ("Dolcebrina", "Malga Serena")),
    Group("501", "Cleaning", HOUSEHOLD, 3.4, 0.30, 2.9, 0.0, ("Lindosole", "Mercato Verde")),
    Group("502", "Personal care", HOUSEHOLD, 3.2, 0.35, 3.3, 0.15, ("Velluta", "Lindosole")),
    Group("503", "Paper goods", HOUSEHOLD, 1.8, 0.28, 2.8, 0.0, ("Velluta", "Mercato Verde")),
    Group("504", "Pet care", HOUSEHOLD, 1.4, 0.31, 2.2, 0.0, ("Codallegra", "Mercato Verde")),
    Group("601", "Kitchen appliances", APPLIANCES, 1.9, 0.22, 44.0, -0.15, ("Voltera Casa", "Brionda")),
    Group("602", "Coffee machines", APPLIANCES, 1.3, 0.19, 69.0, -0.2, ("Tostabruna", "Brionda")),
    Group("603", "Irons and vacuums", APPLIANCES, 1.0, 0.24, 54.0, 0.0, ("Voltera Casa", "Brionda")),
)

APPLIANCE_GROUPS = tuple(group for group in GROUPS if group.department is APPLIANCES)
BRAND_CODES = {
    name: f"B{number:02}" for number, name in enumerate(sorted({name for group in GROUPS for name in group.brands}), 1)
}
