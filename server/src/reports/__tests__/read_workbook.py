"""Prints what openpyxl finds in the workbook on standard input, as JSON."""
import datetime
import io
import json
import sys

from openpyxl import load_workbook


def plain(value):
    if isinstance(value, datetime.timedelta):
        return {"seconds": round(value.total_seconds())}
    return {"time": value.isoformat(timespec="minutes")}


def described(sheet):
    rows = list(sheet.iter_rows())
    return {
        "name": sheet.title,
        "rows": [[cell.value for cell in row] for row in rows],
        "formats": [[cell.number_format for cell in row] for row in rows],
        "formulas": [cell.coordinate for row in rows for cell in row if cell.data_type == "f"],
        "widths": [column.width for column in sheet.column_dimensions.values()],
        "heights": [sheet.row_dimensions[row[0].row].height for row in rows],
        "frozen": sheet.freeze_panes,
        "filter": sheet.auto_filter.ref,
        "printTitles": sheet.print_title_rows,
        "charts": [[series.val.numRef.f for series in chart.series] for chart in sheet._charts],
        "chartCorners": [[chart.anchor._from.col, chart.anchor._from.row] for chart in sheet._charts],
        "chartSteps": [chart.y_axis.majorUnit for chart in sheet._charts],
    }


book = load_workbook(io.BytesIO(sys.stdin.buffer.read()))
json.dump([described(sheet) for sheet in book], sys.stdout, default=plain)
