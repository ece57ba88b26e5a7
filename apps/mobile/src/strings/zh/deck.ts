import type { Strings } from '..';

export const deck: Strings['deck'] = {
  search: '搜索卡组',
  searchPlaceholder: '搜索短语、读音或翻译',
  filter: '按状态筛选',
  all: '全部',
  empty: '还没有卡片',
  emptyDetail: '聆听时，点一下句子旁边的书签即可保存短语。',
  noMatch: '没有符合的卡片',
  showAll: '显示全部卡片',

  exportDeck: '导出卡组',
  exportDeckDetail: '把卡片、复习记录、金色日和插图存为一个文件',
  importDeck: '导入卡组',
  importDeckDetail: '把导出的卡组并入当前卡组',
  exportAnki: '导出到 Anki',
  exportAnkiDetail: '包含短语和翻译的文本文件',
  exporting: '正在导出…',
  importing: '正在导入…',
  keepOpen: '完成之前请保持应用打开。',
  nothingToExport: '还没有可导出的卡片。',
  exportFailed: '无法生成文件。请检查设备是否有可用空间。',
  imported: '卡组已导入',
  importedDetail: (added, changed) =>
    added + changed === 0
      ? '这个文件里的内容，卡组里都已经有了。'
      : `新增 ${added} 张卡片，更新 ${changed} 张卡片。`,
  notImported: '未导入任何内容',
  importFaults: {
    foreign: '这不是卡组文件。请选择由“导出卡组”生成的 .ltsdeck 文件。',
    truncated: '文件不完整。请重新复制或下载。',
    damaged: '文件已损坏。请重新导出卡组。',
    newer: '文件由更新版本的应用生成。请更新应用后再导入。',
    oversized: '文件太大。上限为 4 GB、10 万张卡片。',
    storage: '无法读取或保存文件。请检查设备是否有可用空间。',
  },
};
