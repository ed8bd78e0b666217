import type { common as en } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof en> = {
  cancel: 'Cancelar',
  close: 'Fechar',
  back: 'Voltar',
  delete: 'Excluir',
  save: 'Salvar',
  export: 'Exportar',
  share: 'Compartilhar',
  off: 'Desligado',
  decrease: 'Diminuir: {{label}}',
  increase: 'Aumentar: {{label}}',
  missingRhythm: 'Ritmo ausente',
  bars_one: '{{count}} compasso',
  bars_other: '{{count}} compassos',
  shortBars_one: '{{count}} comp.',
  shortBars_other: '{{count}} comp.',
  name: {
    label: 'Nome',
    invalid: 'Digite um nome de 1 a {{max}} caracteres',
  },
  discard: {
    title: 'Descartar as alterações?',
    message: 'O que você preencheu não foi salvo.',
    confirm: 'Descartar',
  },
  tabs: {
    grooves: 'Ritmos',
    songs: 'Músicas',
    pads: 'Pads',
    editor: 'Editor',
    settings: 'Ajustes',
  },
  banks: {
    samba: 'Samba',
    bossaNova: 'Bossa Nova',
    forro: 'Forró',
    afro: 'Afro',
    marcha: 'Marcha',
    folclore: 'Folclore',
    drumset: 'Bateria',
    user: 'Meus ritmos',
    favourites: 'Favoritos',
  },
  notices: {
    title: 'Avisos',
    dismiss: 'Fechar aviso',
    retry: 'Tentar de novo',
    saveFailed: {
      title: 'Não foi possível salvar',
      detail: 'Não há mais espaço. Suas alterações ficam guardadas enquanto o app estiver aberto.',
    },
    storageBlocked: {
      title: 'Este navegador bloqueia o armazenamento',
      detail: 'Tudo se perde ao fechar a página. Permita os dados do site para salvar.',
    },
    damagedRecords: {
      title_one: '{{count}} item salvo está danificado',
      title_other: '{{count}} itens salvos estão danificados',
      detail: 'O resto abriu normalmente. Os dados danificados foram separados, não apagados.',
    },
    newerRecords: {
      title_one: '{{count}} item salvo precisa de uma versão mais nova',
      title_other: '{{count}} itens salvos precisam de uma versão mais nova',
      detail: 'Atualize o app para ver tudo o que você criou.',
    },
    sampleLoadFailed: {
      title: 'Não foi possível carregar {{instrument}}',
      detail: 'Os outros sons continuam. Aperte Tocar para tentar de novo.',
    },
    audioBlocked: {
      title: 'Toque na tela para ligar o som',
      detail: 'O navegador só libera o som depois de um toque na página.',
    },
    audioUnavailable: {
      title: 'Sem saída de som',
      detail: 'Uma chamada ou outro app pode estar usando o som. Aperte Tocar para tentar de novo.',
    },
  },
};
