import { MARKETS } from '@aliquot/core/instruments';
import { lastOfEach, writeInSlices } from '../market/slices.js';
import { toInstant } from '../platform/clock.js';
import { findPage } from '../platform/http/paging.js';
import { notFound } from '../platform/refusal.js';

const EVERYTHING = 'all';

const marketTopic = (market) => `market:${market === 'HK_GREY' ? 'HK' : market}`;

export function createNews({ db, market: { instruments } }) {
  const { Article, ArticleTopic } = db.models;

  /** A story that names neither a symbol nor a market is news in every market. */
  function topicRowsOf({ id, symbols, market, publishedAt }) {
    const named = [market, ...symbols.map((symbol) => instruments.get(symbol).market)].filter(
      Boolean,
    );
    const markets = named.length > 0 ? named : MARKETS;
    const topics = new Set([EVERYTHING, ...symbols, ...markets.map(marketTopic)]);
    return [...topics].map((topic) => ({ topic, id: `${publishedAt} ${id}`, articleId: id }));
  }

  async function write(articles, transaction) {
    await db.saveAll(Article, articles, transaction);
    await ArticleTopic.destroy({ where: { articleId: articles.map(({ id }) => id) }, transaction });
    await db.saveAll(ArticleTopic, articles.flatMap(topicRowsOf), transaction);
  }

  return {
    /** A story only about symbols that are not listed here is skipped. */
    async save(rows) {
      const kept = rows.flatMap((row) => {
        const symbols = [...new Set(row.symbols)].filter(instruments.get);
        if (symbols.length === 0 && row.symbols.length > 0) return [];
        return { isSample: false, ...row, symbols, publishedAt: toInstant(row.publishedAt) };
      });
      await writeInSlices(
        db,
        lastOfEach(kept, ({ id }) => id),
        write,
      );
      return kept.length;
    },

    async page({ symbol, market, limit = 20, cursor } = {}) {
      const topic = symbol ?? (market ? marketTopic(market) : EVERYTHING);
      const page = await findPage(db, ArticleTopic, { topic }, { limit, cursor });
      const where = { id: page.rows.map(({ articleId }) => articleId) };
      const byId = new Map((await db.find(Article, { where })).map((row) => [row.id, row]));
      return page.map(({ articleId }) => byId.get(articleId));
    },

    async article(id) {
      const article = await db.findOne(Article, { where: { id } });
      if (!article) throw notFound('Article');
      return article;
    },
  };
}
